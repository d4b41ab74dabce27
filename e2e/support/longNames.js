import { uploadFile } from '../../test/support/files';
import { buyProduct, launchProduct } from '../../test/support/sales';
import { createUser } from '../../test/support/serverApi';

export const LONG_TITLE = 'Wintersonnenwendekonzert with the Northern Lights Orchestra!';
export const LONG_NAME = 'Maximiliana Featherstonehaugh and the Long Way Home Ensemble';
const BUYER_NAME = 'Bartholomew-Alexander Oyelaran-Whitcombe de Albuquerque Lima';

function createNamedUser(displayName) {
  return createUser({
    displayName,
    handle: `the-long-way-home-band-${crypto.randomUUID().slice(0, 7)}`,
  });
}

/** Returns a seller and a buyer with 60-character names, and their launches with such titles. */
export async function createLongNameSales() {
  const [seller, buyer] = await Promise.all([LONG_NAME, BUYER_NAME].map(createNamedUser));
  const fields = { title: LONG_TITLE, priceMinor: 124_950, seats: 1200, timeZone: 'Europe/Berlin' };
  const event = await launchProduct(seller, { ...fields, venue: LONG_TITLE });
  const camp = await launchProduct(seller, { ...fields, type: 'camp' });
  await buyProduct(buyer, event, { quantity: 10 });
  await buyer.post(`/products/${camp.id}/applications`, { message: LONG_TITLE });
  return { seller, buyer, event, camp };
}

/** As createLongNameSales. The buyer also follows, writes to and designs for the seller. */
export async function createLongNameStudio() {
  const { seller: owner, buyer: member } = await createLongNameSales();
  const { id: fileId } = await uploadFile(owner);
  const blocks = [
    { type: 'banner', text: LONG_TITLE },
    { type: 'soundtrack', fileId },
    { type: 'products' },
    { type: 'circle' },
    { type: 'socials', links: [{ url: `example.com/${owner.handle}` }] },
  ].map((block) => ({ ...block, id: block.type, title: LONG_TITLE }));
  await owner.put(`/studios/${owner.id}/draft`, { blocks, baseVersion: 0 });
  await owner.put(`/studios/${owner.id}/designers/${member.id}`);
  await member.put(`/studios/${owner.id}/draft`, { blocks, baseVersion: 1 });
  await owner.post(`/studios/${owner.id}/publish`, { version: 2 });
  await member.put(`/studios/${owner.id}/draft`, { blocks, accent: 'teal', baseVersion: 2 });

  await member.post('/follows', { followeeId: owner.id });
  await owner.put(`/inner-circle/${member.id}`);
  await member.post('/messages', { toId: owner.id, body: LONG_TITLE });
  return { owner, member, post: await owner.post('/posts', { fileId, title: LONG_TITLE }) };
}

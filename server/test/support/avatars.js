import sharp from 'sharp';

export function createGeotaggedPhoto() {
  return sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export function sendAvatar(user, bytes) {
  return user.put('/me/avatar').type('application/octet-stream').send(bytes);
}

/** Sets a new profile picture and returns its path. */
export async function createAvatar(user) {
  await sendAvatar(user, await createGeotaggedPhoto()).expect(204);
  return (await user.get('/me')).body.avatarPath;
}

import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/devices';
import { pressButton, typeText } from '../support/interactions';
import { pickLaunchDay } from '../support/launchForms';
import { createUser } from '../support/serverApi';

async function launchTicket(seller) {
  const device = await launchApp(seller, '/get-paid');
  await pressButton('Launch');
  await pressButton('Ticket');
  await typeText('Title', 'Rooftop show');
  await typeText('Price', '10.00');
  await pickLaunchDay('Date');
  await pressButton('Publish');
  await screen.findByText(new RegExp(`/@${seller.handle}/rooftop-show$`));
  await device.quitApp();
}

async function buyTicket(buyer, seller) {
  const device = await launchApp(buyer, `/@${seller.handle}/rooftop-show`);
  await pressButton('Get ticket');
  await screen.findByText('Show this at the door');
  await device.quitApp();
}

test('check 8, launch and payment: a ticket bought for 10.00 is in the library and the wallet', async () => {
  const [seller, buyer] = await Promise.all([createUser(), createUser()]);
  await launchTicket(seller);

  await buyTicket(buyer, seller);

  const buyerDevice = await launchApp(buyer, '/make?segment=library');
  expect(await screen.findByText('Rooftop show')).toBeOnTheScreen();
  await buyerDevice.quitApp();
  await launchApp(seller, '/get-paid');
  expect(await screen.findByText('+€10.00')).toBeOnTheScreen();
});

import { registerRootComponent } from 'expo';
import App from '../App';
import { createDevServices } from './createDevServices';
import TestPaymentSheet from './TestPaymentSheet';

const services = createDevServices();

registerRootComponent(() => (
  <>
    <App services={services} />
    <TestPaymentSheet services={services} />
  </>
));

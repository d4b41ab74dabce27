import { ConnectivityProvider } from '../../src/contexts/ConnectivityContext';
import { ServicesProvider } from '../../src/contexts/ServicesContext';
import { ToastProvider } from '../../src/contexts/ToastContext';
import { createFakeNetwork } from './fakeNetwork';

const services = { networkMonitor: createFakeNetwork() };

/** The contexts that the components in src/components/ui need outside the app. */
export default function UiProviders({ children }) {
  return (
    <ServicesProvider services={services}>
      <ConnectivityProvider>
        <ToastProvider>{children}</ToastProvider>
      </ConnectivityProvider>
    </ServicesProvider>
  );
}

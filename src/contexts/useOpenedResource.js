import { useEffect, useState } from 'react';

/**
 * For providers whose value loads from the device. Returns null until `openResource` resolves,
 * calls the result's `close` on unmount, and throws a failure to the error boundary.
 *
 * @param {() => Promise<{ close: () => void }>} openResource A memoized function.
 */
export function useOpenedResource(openResource) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    let resource;
    openResource().then(
      (openedResource) => {
        resource = openedResource;
        if (isCurrent) {
          setResult({ openResource, resource });
        } else {
          resource.close();
        }
      },
      (error) => isCurrent && setResult({ openResource, error })
    );
    return () => {
      isCurrent = false;
      resource?.close();
    };
  }, [openResource]);

  if (result?.openResource !== openResource) {
    return null;
  }
  if (result.error) {
    throw result.error;
  }
  return result.resource;
}

import {useEffect, useState} from 'react';
import LoadingState from '../components/LoadingState';

/**
 * Like `React.lazy` for a whole screen, with a `preload()` method. Suspense
 * would keep its fallback up for 300 ms, longer than a chunk takes on a LAN.
 */
export default function createLazyScreen(importScreen) {
  let screenModule;

  async function preload() {
    screenModule = await importScreen();
    return screenModule;
  }

  function LazyScreen(props) {
    const [result, setResult] = useState(screenModule);
    useEffect(() => {
      preload().then(setResult, error => setResult({error}));
    }, []);

    if (result?.error) {
      throw result.error;
    }
    return result ? <result.default {...props} /> : <LoadingState />;
  }

  return Object.assign(LazyScreen, {preload});
}

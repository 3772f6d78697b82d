import {useEffect} from 'react';
import {useLocation, useParams, useSearch} from 'wouter';
import useProfile from '../../hooks/useProfile';
import {resolveView, toMixerUrl} from './mixerView';

/** What a bare `/mixer` reopens, as after a visit to another screen. */
let lastRequested = {};

/** Returns the view in the address, and a function that navigates to a change of it. */
export default function useMixerView() {
  const {section, page} = useParams();
  const search = useSearch();
  const [, navigate] = useLocation();
  const requested = section
    ? {section, page, bus: new URLSearchParams(search).get('bus')}
    : lastRequested;
  const view = resolveView(useProfile(), requested);
  const url = toMixerUrl(view);

  useEffect(() => {
    lastRequested = {
      section: view.section,
      page: view.pageNumber,
      bus: view.busNumber,
    };
    if (url !== window.location.pathname + window.location.search) {
      navigate(url, {replace: true});
    }
  });

  function changeView(changes) {
    const newUrl = toMixerUrl({...view, ...changes});
    if (newUrl !== url) {
      navigate(newUrl);
    }
  }

  return [view, changeView];
}

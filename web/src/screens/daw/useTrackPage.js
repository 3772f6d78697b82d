import {useEffect} from 'react';
import {useLocation, useRoute} from 'wouter';
import useProfile from '../../hooks/useProfile';
import {listChannelIds} from '../../utils/channels';
import {clamp, listNumbers} from '../../utils/numbers';

const TRACKS_PER_PAGE = 8;

/** What a bare `/daw` reopens, as after a visit to another screen. */
let lastPageNumber = 1;

/** Returns the page of tracks that the address names, with the tabs for all pages. */
export default function useTrackPage() {
  const [, parameters] = useRoute('/daw/:page');
  const [, navigate] = useLocation();
  const trackIds = listChannelIds(useProfile(), 'tracks');
  const pageCount = Math.ceil(trackIds.length / TRACKS_PER_PAGE);
  const requested = parseInt(parameters?.page, 10) || lastPageNumber;
  const number = clamp(requested, 1, Math.max(pageCount, 1));

  useEffect(() => {
    lastPageNumber = number;
    if (!parameters) {
      navigate(`/daw/${number}`, {replace: true});
    }
  });

  return {
    number,
    trackIds: trackIds.slice(
      (number - 1) * TRACKS_PER_PAGE,
      number * TRACKS_PER_PAGE,
    ),
    tabs: listNumbers(pageCount).map(id => ({
      id,
      label: `${(id - 1) * TRACKS_PER_PAGE + 1}–${Math.min(id * TRACKS_PER_PAGE, trackIds.length)}`,
    })),
    select: pageNumber => navigate(`/daw/${pageNumber}`),
  };
}

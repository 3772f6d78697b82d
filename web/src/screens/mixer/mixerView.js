import {findParameter} from '../../hooks/useProfile';
import {CONSOLE_SECTIONS, listChannelIds} from '../../utils/channels';
import {clamp, listNumbers} from '../../utils/numbers';

export const CHANNELS_PER_PAGE = 8;
const MAX_BUS_COUNT = 8;

/** Returns the address of a view. Without `busNumber` it shows the main faders. */
export function toMixerUrl({section, pageNumber, busNumber}) {
  return `/mixer/${section}/${pageNumber}${busNumber ? `?bus=${busNumber}` : ''}`;
}

/** Lists the buses that the channels of `section` can send to. */
function listBusNumbers(profile, section) {
  return listNumbers(MAX_BUS_COUNT).filter(number =>
    findParameter(profile, `${section}.1.sends.${number}`),
  );
}

/**
 * Turns the address's `section`, `page` and `bus` into the nearest view that
 * the console has. `pages` holds the channel ids of each page of the section.
 */
export function resolveView(profile, requested) {
  const sections = [
    ...CONSOLE_SECTIONS.filter(name => profile.sections[name] > 0),
    'dcas',
  ];
  const section = sections.includes(requested.section)
    ? requested.section
    : sections[0];
  const channelIds = listChannelIds(profile, section);
  const pages = listNumbers(
    Math.ceil(channelIds.length / CHANNELS_PER_PAGE),
  ).map(number =>
    channelIds.slice(
      (number - 1) * CHANNELS_PER_PAGE,
      number * CHANNELS_PER_PAGE,
    ),
  );
  const busNumbers = listBusNumbers(profile, section);
  return {
    sections,
    section,
    pages,
    pageNumber: clamp(parseInt(requested.page, 10) || 1, 1, pages.length),
    busNumbers,
    busNumber: busNumbers.find(number => number === Number(requested.bus)),
  };
}

import {findParameter} from '../../hooks/useProfile';
import {listChannelIds, parseChannelId} from '../../utils/channels';

/** The fields of which a channel needs one to have each further tab. */
const TAB_FIELDS = {
  sends: ['sends.1'],
  eq: ['eq.bands.1.gainDb', 'eq.bands.1.gainPosition'],
  dynamics: ['dyn.on'],
};

/** Lists the tabs that `channelId` has on this console. */
export function listTabIds(profile, channelId) {
  const furtherTabIds = Object.keys(TAB_FIELDS).filter(tabId =>
    TAB_FIELDS[tabId].some(field =>
      findParameter(profile, `${channelId}.${field}`),
    ),
  );
  return ['channel', ...furtherTabIds];
}

/** Lists the channels of the section of `channelId`; the master is alone in its own. */
export function listSiblingIds(profile, channelId) {
  return channelId === 'master'
    ? [channelId]
    : listChannelIds(profile, parseChannelId(channelId).section);
}

/** Returns the ids before and after `channelId` in its section, undefined at either end. */
export function findAdjacentIds(profile, channelId) {
  const siblingIds = listSiblingIds(profile, channelId);
  const index = siblingIds.indexOf(channelId);
  return [siblingIds[index - 1], siblingIds[index + 1]];
}

/** Returns the section whose meters a tab needs, or ''. The master's come with any section. */
export function getMeteredSection(channelId, tabId) {
  const {section} = parseChannelId(channelId);
  if (section === 'dcas' || !['channel', 'dynamics'].includes(tabId)) {
    return '';
  }
  return section === 'master' ? 'inputs' : section;
}

import useProfile from '../../hooks/useProfile';
import useValues from '../../hooks/useValues';
import {
  CONSOLE_SECTIONS,
  describeChannel,
  listChannelIds,
} from '../../utils/channels';

/** Returns the names of the channels whose `field` ('dcaIds' or 'muteGroupIds') holds `groupNumber`. */
export default function useMemberNames(field, groupNumber) {
  const profile = useProfile();
  const channelIds = CONSOLE_SECTIONS.flatMap(section =>
    listChannelIds(profile, section),
  );
  const memberships = useValues(
    channelIds.map(channelId => `${channelId}.${field}`),
  );
  const memberIds = channelIds.filter((_, index) =>
    memberships[index]?.includes(groupNumber),
  );
  useValues(memberIds.map(channelId => `${channelId}.name`));
  return memberIds.map(channelId => describeChannel(channelId).name);
}

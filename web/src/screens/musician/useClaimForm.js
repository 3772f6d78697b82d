import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation, useSearch} from 'wouter';
import useValue from '../../hooks/useValue';
import {
  isSameName,
  listOfferedBuses,
  requestMonitor,
} from '../../utils/headphones';
import {describeError} from '../../utils/messages';
import {MONITOR_PATH} from './paths';

const MAX_NAME_LENGTH = 60;

/** The fields, errors and submission of Monitor Select. `claim` is the one being changed, or null. */
export default function useClaimForm(claim, buses) {
  const {t} = useTranslation('musician');
  const [, navigate] = useLocation();
  const scannedBusId = Number(new URLSearchParams(useSearch()).get('bus'));
  const departure = useValue('monitor.departure');
  const earlier = departure?.reason === 'declined' ? null : departure;
  const [nameText, setNameText] = useState(
    claim?.name ?? earlier?.musicianName ?? '',
  );
  const [meChannelIds, setMeChannelIds] = useState(
    (claim ?? earlier)?.meChannelIds ?? [],
  );
  const [chosenBusId, setChosenBusId] = useState(null);
  const [errors, setErrors] = useState({});
  const [isSubmitting, setIsSubmitting] = useState(false);

  const name = nameText.trim();
  const findBusOf = musicianName =>
    buses.find(
      bus => musicianName && isSameName(bus.musicianName, musicianName),
    );
  const heldBus = findBusOf(name) ?? findBusOf(claim?.name);
  const offeredBuses = listOfferedBuses(buses, heldBus?.musicianName ?? name);
  const scannedBus = buses.find(bus => bus.buses.includes(scannedBusId));
  const bus =
    offeredBuses.find(({id}) => id === chosenBusId) ??
    heldBus ??
    offeredBuses.find(offered => offered === scannedBus) ??
    offeredBuses[0];

  async function sendClaim(payload) {
    setIsSubmitting(true);
    const result = await requestMonitor('claim', payload, {isSilent: true});
    setIsSubmitting(false);
    if (result.error && result.reason !== 'awaitingApproval') {
      setErrors({form: describeError(result)});
    } else {
      navigate(MONITOR_PATH, {replace: true});
    }
  }

  function findErrors() {
    if (!name) {
      return {name: t('name.empty')};
    }
    if ([...name].length > MAX_NAME_LENGTH) {
      return {name: t('name.tooLong', {maxLength: MAX_NAME_LENGTH})};
    }
    const needsChannels = meChannelIds.length === 0 && !findBusOf(name);
    return needsChannels ? {channels: t('select.channelsError')} : null;
  }

  return {
    nameText,
    meChannelIds,
    bus,
    offeredBuses,
    departure,
    errors,
    isSubmitting,
    /** The bus whose QR code was scanned, if someone else has it. */
    takenBus:
      scannedBus?.musicianName && bus && bus !== heldBus ? scannedBus : null,
    chooseBus: setChosenBusId,
    changeName(text) {
      setNameText(text);
      setErrors({});
    },
    changeMeChannels(channelIds) {
      setMeChannelIds(channelIds);
      setErrors({});
    },
    /** Fills in a known name, and regains its bus if it has one. */
    pickName(knownName) {
      setNameText(knownName);
      setErrors({});
      if (findBusOf(knownName)) {
        sendClaim({name: knownName});
      }
    },
    /** Claims the bus, or returns the name of the first field that has an error. */
    submit() {
      const found = findErrors();
      setErrors(found ?? {});
      if (!found) {
        const keepsChannels = !claim && meChannelIds.length === 0;
        sendClaim({
          name,
          auxBusId: bus.id,
          meChannelIds: keepsChannels ? undefined : meChannelIds,
        });
      }
      return found && Object.keys(found)[0];
    },
  };
}

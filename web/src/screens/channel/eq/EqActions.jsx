import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import useControl from '../../../hooks/useControl';
import request from '../../../store/request';
import {askConfirmation} from '../../../store/useNoticeStore';
import {describeChannel} from '../../../utils/channels';

/** Bypass and Flat. */
export default function EqActions({channelId}) {
  const {t} = useTranslation('channel');
  const bypass = useControl(`${channelId}.eq.bypass`);

  async function flattenEq() {
    const isConfirmed = await askConfirmation({
      title: t('eq.flatTitle', {name: describeChannel(channelId).name}),
      message: t('eq.flatMessage'),
      confirmLabel: t('eq.flatConfirm'),
    });
    if (isConfirmed) {
      request('mixer', {action: 'flattenEq', channelId});
    }
  }

  return (
    <>
      <Button
        variant={bypass.value ? 'primary' : undefined}
        isPressed={Boolean(bypass.value)}
        disabled={bypass.isDisabled}
        onClick={() => bypass.set(!bypass.value)}>
        {t('eq.bypass')}
      </Button>
      <Button disabled={bypass.isDisabled} onClick={flattenEq}>
        {t('eq.flat')}
      </Button>
    </>
  );
}

import copyIcon from '@material-design-icons/svg/filled/content_copy.svg?raw';
import pasteIcon from '@material-design-icons/svg/filled/content_paste.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useCanWrite from '../../hooks/useCanWrite';
import useMediaQuery from '../../hooks/useMediaQuery';
import request from '../../store/request';
import {showToast} from '../../store/useNoticeStore';
import useClipboardStore, {copyPart} from './useClipboardStore';

/** Copy and paste of a channel's `part`: 'eq' or 'dyn'. */
export default function ClipboardButtons({channelId, part}) {
  const {t} = useTranslation('channel');
  const canWrite = useCanWrite();
  const hasCaptions = useMediaQuery('(min-width: 1000px)');
  const copied = useClipboardStore(state => state[part]);
  const partName = t(`clipboard.${part}`);

  function copyValues() {
    const name = copyPart(channelId, part)?.name;
    showToast(
      t(name ? 'clipboard.copied' : 'clipboard.unknown', {
        part: partName,
        name,
      }),
      {isError: !name},
    );
  }

  async function pasteValues() {
    const {values, name} = copied;
    const result = await request('mixer', {action: 'paste', channelId, values});
    if (!result.error) {
      showToast(t('clipboard.pasted', {part: partName, name}));
    }
  }

  return (
    <>
      <Button
        icon={copyIcon}
        aria-label={t('clipboard.copyLabel', {part: partName})}
        onClick={copyValues}>
        {hasCaptions && t('clipboard.copy')}
      </Button>
      <Button
        icon={pasteIcon}
        aria-label={t('clipboard.pasteLabel', {part: partName})}
        disabled={!copied || !canWrite}
        onClick={pasteValues}>
        {hasCaptions && t('clipboard.paste')}
      </Button>
    </>
  );
}

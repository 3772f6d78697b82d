import previousIcon from '@material-design-icons/svg/filled/chevron_left.svg?raw';
import nextIcon from '@material-design-icons/svg/filled/chevron_right.svg?raw';
import IconButton from '../../components/IconButton';
import {useCapability} from '../../hooks/useProfile';
import {CHANNELS_PER_PAGE} from './mixerView';
import PageMeters from './PageMeters';
import styles from './Pager.module.css';
import {t} from './text';

/** The page arrows, and a button for each page that shows its channels' levels. */
export default function Pager({view, onSelect}) {
  const {section, pages, pageNumber} = view;
  const hasMeters = useCapability('meters') && section !== 'dcas';

  return (
    <div role="group" aria-label={t('pages.label')} className={styles.pager}>
      <IconButton
        icon={previousIcon}
        label={t('pages.previous')}
        disabled={pageNumber === 1}
        onClick={() => onSelect(pageNumber - 1)}
      />
      <div className={styles.pages}>
        {pages.map((channelIds, index) => {
          const first = index * CHANNELS_PER_PAGE + 1;
          const range = {first, last: first + channelIds.length - 1};
          return (
            <button
              key={channelIds[0]}
              type="button"
              aria-label={t('pages.open', range)}
              aria-current={index + 1 === pageNumber}
              className={styles.page}
              onClick={() => onSelect(index + 1)}>
              {t('pages.range', range)}
              {hasMeters && (
                <PageMeters channelIds={channelIds} className={styles.meters} />
              )}
            </button>
          );
        })}
      </div>
      <IconButton
        icon={nextIcon}
        label={t('pages.next')}
        disabled={pageNumber === pages.length}
        onClick={() => onSelect(pageNumber + 1)}
      />
    </div>
  );
}

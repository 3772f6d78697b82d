import {useTranslation} from 'react-i18next';
import {encode} from 'uqr';
import BottomSheet from '../../modals/BottomSheet';
import {formatBuses} from '../../utils/headphones';
import {MONITOR_PATH} from '../musician/paths';
import styles from './QrSheet.module.css';

const QUIET_ZONE_MODULES = 4;
const LOOPBACK_HOST = /^(localhost|127\.[\d.]+|\[::1\])$/;

function buildModulePath(rows) {
  return rows
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
}

/** The QR code that opens Monitor Select with `bus` chosen. */
export default function QrSheet({bus, onClose}) {
  const {t} = useTranslation('monitors');
  const {origin, host, hostname} = window.location;
  const path = `${MONITOR_PATH}?bus=${bus.id}`;
  const {data, size} = encode(origin + path, {
    ecc: 'M',
    border: QUIET_ZONE_MODULES,
  });
  const title = t('bus.qr', {bus: formatBuses(bus.buses)});

  return (
    <BottomSheet title={title} onClose={onClose}>
      <div className={styles.content}>
        <svg
          role="img"
          aria-label={title}
          viewBox={`0 0 ${size} ${size}`}
          shapeRendering="crispEdges"
          className={styles.code}>
          <path d={buildModulePath(data)} />
        </svg>
        <div>
          <p className={styles.address}>
            {host}
            <wbr />
            {path}
          </p>
          <p>{t('qr.message')}</p>
          <p className={styles.advice}>
            {t(LOOPBACK_HOST.test(hostname) ? 'qr.loopback' : 'qr.advice')}
          </p>
        </div>
      </div>
    </BottomSheet>
  );
}

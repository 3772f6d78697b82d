import {Link} from 'wouter';
import Button from '../../components/Button';
import CapabilityGate from '../../components/CapabilityGate';
import ScreenFrame from '../../components/ScreenFrame';
import {useCapability} from '../../hooks/useProfile';
import MixerSurface from './MixerSurface';
import {t} from './text';

/** The Mixer, or the reason why there is none to show. */
export default function Mixer() {
  if (useCapability('mixer')) {
    return <MixerSurface />;
  }
  return (
    <ScreenFrame title={t('title')}>
      <CapabilityGate
        capability="mixer"
        feature={t('feature')}
        action={
          <Button as={Link} href="/daw" isPill variant="primary">
            {t('openDaw')}
          </Button>
        }
      />
    </ScreenFrame>
  );
}

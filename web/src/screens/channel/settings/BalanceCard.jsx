import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import ParameterSlider from '../../../components/ParameterSlider';
import {formatPan} from '../../../utils/format';

/** The master's balance, for which its strip has no room. */
export default function BalanceCard({channelId}) {
  const {t} = useTranslation('channel');
  return (
    <Card title={t('output.title')}>
      <ParameterSlider
        path={`${channelId}.pan`}
        label={t('output.balance')}
        format={formatPan}
        resetValue={0}
      />
    </Card>
  );
}

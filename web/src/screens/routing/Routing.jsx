import {useTranslation} from 'react-i18next';
import {useLocation, useRoute} from 'wouter';
import locale from '../../assets/locales/routing.json';
import CapabilityGate from '../../components/CapabilityGate';
import LoadingState from '../../components/LoadingState';
import ScreenFrame from '../../components/ScreenFrame';
import Tabs from '../../components/Tabs';
import useProfile, {useCapability} from '../../hooks/useProfile';
import useSessionStore from '../../store/useSessionStore';
import {registerLocale} from '../../utils/i18n';
import PatchView from './PatchView';
import Profiles from './Profiles';
import useRoutingGraph from './useRoutingGraph';

registerLocale('routing', locale);

const VIEWS = ['patch', 'trace', 'profiles'];

const formatRoute = (view, nodeId) =>
  ['/routing', view, nodeId].filter(Boolean).join('/');

function RoutingBody({view, nodeId, onSelect}) {
  const {t} = useTranslation('routing');
  const graph = useRoutingGraph(useProfile());
  const isSyncing = useSessionStore(
    state => state.status?.consoleState === 'syncing',
  );

  if (view === 'profiles') {
    return <Profiles graph={graph} />;
  }
  if (isSyncing && !graph.isComplete) {
    return <LoadingState label={t('reading')} />;
  }
  return (
    <PatchView
      graph={graph}
      selectedId={Object.keys(graph.nodes).find(id => id === nodeId)}
      isTracing={view === 'trace'}
      onSelect={onSelect}
    />
  );
}

/** The Routing screen. Its view and selected node are in the address, so that a reload keeps them. */
export default function Routing() {
  const {t} = useTranslation('routing');
  const [, navigate] = useLocation();
  const [, route] = useRoute('/routing/:view?/:nodeId?');
  const hasRouting = useCapability('routing');
  const view = VIEWS.includes(route?.view) ? route.view : VIEWS[0];

  const tabs = (
    <Tabs
      label={t('views.label')}
      tabs={VIEWS.map(id => ({id, label: t(`views.${id}`)}))}
      selectedId={view}
      onSelect={id => navigate(formatRoute(id, route?.nodeId))}
    />
  );

  return (
    <ScreenFrame title={t('title')} toolbar={hasRouting && tabs}>
      <CapabilityGate capability="routing" feature={t('feature')}>
        <RoutingBody
          view={view}
          nodeId={route?.nodeId}
          onSelect={nodeId =>
            navigate(formatRoute(view, nodeId), {replace: true})
          }
        />
      </CapabilityGate>
    </ScreenFrame>
  );
}

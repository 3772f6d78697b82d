import {useTranslation} from 'react-i18next';
import useShortcut from '../../hooks/useShortcut';
import {getValue} from '../../store/pathStore';
import request from '../../store/request';
import {showToast} from '../../store/useNoticeStore';
import describeNode from './describeNode';
import Diagram from './Diagram';
import {listSourceNodeIds} from './edges';
import SelectionBar from './SelectionBar';
import {useIsSynced, useLegalSources} from './useRoutingQuery';
import writePatch from './writePatch';

/** Maps each node that a tap would patch to its source. A patched one is left out, so that a tap follows the path. */
function mapOffers(sources) {
  return new Map(
    sources
      .filter(source => getValue(source.path) !== source.value)
      .flatMap(source =>
        listSourceNodeIds(source.sourceId).map(nodeId => [nodeId, source]),
      ),
  );
}

/** The diagram and the details of the selected node. With `isTracing`, a tap only selects. */
export default function PatchView({graph, selectedId, isTracing, onSelect}) {
  const {t} = useTranslation('routing');
  const canPatch = useIsSynced() && !isTracing;
  const sources = useLegalSources(selectedId, graph) ?? [];
  const offers = mapOffers(canPatch ? sources : []);

  useShortcut(event => event.key === 'Escape' && onSelect());

  async function patchSource({sourceId, path, value}) {
    if (await writePatch(path, value)) {
      const message = t('diagram.patched', {
        name: describeNode(sourceId).name,
        destination: graph.nodes[selectedId].name,
      });
      const onClick = () => request('history', {action: 'undo'});
      showToast(message, {action: {label: t('diagram.undo'), onClick}});
    }
  }

  function pressNode(nodeId) {
    if (offers.has(nodeId)) {
      patchSource(offers.get(nodeId));
    } else {
      onSelect(nodeId === selectedId ? undefined : nodeId);
    }
  }

  return (
    <>
      <Diagram
        graph={graph}
        selectedId={selectedId}
        offers={offers}
        onPress={pressNode}
      />
      <SelectionBar
        graph={graph}
        selectedId={selectedId}
        sources={sources}
        hasOffers={offers.size > 0}
        isTracing={isTracing}
        onSelect={onSelect}
      />
    </>
  );
}

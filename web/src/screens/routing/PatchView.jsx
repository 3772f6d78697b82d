import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import useShortcut from '../../hooks/useShortcut';
import {getValue} from '../../store/pathStore';
import request from '../../store/request';
import {dismissToast, showToast} from '../../store/useNoticeStore';
import {parseChannelId} from '../../utils/channels';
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

/** Lists the nodes that a write to `path` repatches: a jack feeds both inputs of a pair. */
function listPatchedNodeIds(nodeId, path) {
  const {section, number} = parseChannelId(nodeId);
  if (section !== 'inputs' || path !== `${nodeId}.source`) {
    return [nodeId];
  }
  const evenNumber = number + (number % 2);
  return [`inputs.${evenNumber - 1}`, `inputs.${evenNumber}`];
}

/** The diagram and the details of the selected node. With `isTracing`, a tap only selects. */
export default function PatchView({graph, selectedId, isTracing, onSelect}) {
  const {t} = useTranslation('routing');
  const canPatch = useIsSynced() && !isTracing;
  const sources = useLegalSources(selectedId, graph) ?? [];
  const offers = mapOffers(canPatch ? sources : []);

  useShortcut(event => event.key === 'Escape' && onSelect());
  // On another screen, the toast's Undo would revert a later change.
  useEffect(() => dismissToast, []);

  async function patchSource({sourceId, path, value}) {
    if (await writePatch(path, value)) {
      const message = t('diagram.patched', {
        name: describeNode(sourceId).name,
        destination: listPatchedNodeIds(selectedId, path)
          .map(id => graph.nodes[id].name)
          .join(t('diagram.and')),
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

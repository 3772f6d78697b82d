import {useEffect, useState} from 'react';
import useProfile from '../../hooks/useProfile';
import request from '../../store/request';
import useSessionStore from '../../store/useSessionStore';

/** @type {Map<string, import('../../../../api/schema').components['schemas']['EffectCatalog']>} */
const catalogsByModel = new Map();

/** Returns the model's effect catalog, fetched once. `catalog` is undefined while it loads. */
export default function useCatalog() {
  const modelId = useProfile().id;
  const isOnline = useSessionStore(state => state.isOnline);
  const [failedModelId, setFailedModelId] = useState(null);
  const [catalogs, setCatalogs] = useState(() => new Map(catalogsByModel));
  const hasFailed = failedModelId === modelId;

  useEffect(() => {
    if (!isOnline || hasFailed || catalogsByModel.has(modelId)) {
      return;
    }
    request('effect', {action: 'getCatalog'}, {isSilent: true}).then(result => {
      if (result.error) {
        setFailedModelId(modelId);
      } else {
        setCatalogs(new Map(catalogsByModel.set(modelId, result)));
      }
    });
  }, [modelId, isOnline, hasFailed]);

  return {
    catalog: catalogs.get(modelId),
    hasFailed,
    retry: () => setFailedModelId(null),
  };
}

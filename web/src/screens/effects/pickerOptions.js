const formatPresetNumber = number => `P${String(number).padStart(3, '0')}`;

/**
 * Returns the named choices of a picker action as `{number, name, code, algorithm}`,
 * or none if its patches are chosen by number.
 */
export function listOptions(action, catalog) {
  if (action === 'selectAlgorithm') {
    return catalog.algorithms.map(algorithm => ({
      number: algorithm.number,
      name: algorithm.name,
      algorithm,
    }));
  }
  if (action === 'selectPreset') {
    return catalog.presets.map(({number, name, algorithm}) => ({
      number,
      name,
      code: formatPresetNumber(number),
      algorithm: catalog.algorithms[algorithm],
    }));
  }
  return [];
}

/** Returns the options in whose name, code or algorithm every word of `query` occurs. */
export function searchOptions(options, query) {
  const words = query.toLowerCase().split(/\s+/);
  return options.filter(({name, code = '', algorithm}) => {
    const text = `${code} ${name} ${algorithm.name}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}

/** Returns the patch number in `text`, or undefined unless it is a whole number below `count`. */
export function parsePatchNumber(text, count) {
  return /^\d+$/.test(text.trim()) && Number(text) < count
    ? Number(text)
    : undefined;
}

import {EventEmitter} from 'node:events';

/** Gives `functions` the event API of an Expo module, and `emit` to drive it. */
export default function createFakeNativeModule(functions) {
  const emitter = new EventEmitter();
  return {
    ...functions,
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return {remove: () => emitter.off(eventName, listener)};
    },
  };
}

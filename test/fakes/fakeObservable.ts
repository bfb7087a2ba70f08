/** A value that calls each subscriber at once and after every `setValue`. */
export function createFakeObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners: ((value: Value) => void)[] = [];
  return {
    getValue: () => value,
    setValue(nextValue: Value) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.push(listener);
      listener(value);
    },
  };
}

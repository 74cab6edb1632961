import { act } from '@testing-library/react-native';

/** Holds back the next result of `mock`, and returns the function that delivers it. */
export function deferNextCall(mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return (value) => act(async () => resolveCall(value));
}

import { memo, useCallback, useLayoutEffect, useRef } from "react";
import type { ComponentType } from "react";

/** A function with a constant identity that calls the latest `callback`. */
function useStableCallback(callback: (...args: unknown[]) => void): (...args: unknown[]) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}

/**
 * Like `memo`, but a new function in the `handlerName` prop causes no render. A list or a form
 * makes new handlers for all of its rows whenever one row changes.
 */
export function memoizeRow<Props extends object>(
  Row: ComponentType<Props>,
  handlerName: keyof Props,
): ComponentType<Props> {
  const MemoizedRow: ComponentType<Props> = memo(Row);
  return function StableRow(props: Props) {
    const handler = useStableCallback(props[handlerName] as (...args: unknown[]) => void);
    return <MemoizedRow {...props} {...{ [handlerName]: handler }} />;
  };
}

import noop from 'lodash/noop';
import { createContext } from 'react';

/** Stops the page from scrolling while `isLocked`. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(noop);

import noop from 'lodash/noop';
import { createContext } from 'react';

/** Stops the page from scrolling until the current touch ends. */
export const ScrollLockContext = createContext<() => void>(noop);

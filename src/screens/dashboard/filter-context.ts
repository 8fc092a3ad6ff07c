import { createContext } from 'react';

import { NO_FILTER } from '../../core/dashboard/expense-list';

/** The controls are inside the list's header. This context updates them without rendering the list. */
export const FilterContext = createContext(NO_FILTER);

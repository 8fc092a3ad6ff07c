import { writeFileSync } from 'node:fs';

import { ROW_SCHEMAS_PATH, rowJsonSchemas } from './row-json-schemas';

writeFileSync(ROW_SCHEMAS_PATH, `${JSON.stringify(rowJsonSchemas(), null, 2)}\n`);

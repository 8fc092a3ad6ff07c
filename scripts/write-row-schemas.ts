import { writeFileSync } from 'node:fs';

import { buildRowJsonSchemas, ROW_SCHEMAS_PATH } from './row-json-schemas';

writeFileSync(ROW_SCHEMAS_PATH, `${JSON.stringify(buildRowJsonSchemas(), null, 2)}\n`);

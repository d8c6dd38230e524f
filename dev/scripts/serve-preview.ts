import path from 'node:path';

import { DEV } from './expo-cli';
import { serveFolder } from './static-server';

const port = Number(process.env.PORT ?? 8090);

void serveFolder(path.join(DEV, 'dist'), port).then(() =>
  console.log(`Pipday: http://localhost:${port}`),
);

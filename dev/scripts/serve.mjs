import { createServer } from 'node:http';

import open from 'open';
import sirv from 'sirv';

const [folder, usualPort, flag] = process.argv.slice(2);
const isForAPerson = flag === '--open';
const port = Number((isForAPerson && process.env.PORT) || usualPort);

createServer(sirv(folder, { single: true, dev: true })).listen(port, '127.0.0.1', () => {
  const address = `http://localhost:${port}`;
  console.log(`\nCairnstep is at ${address} (Ctrl+C stops it)`);
  if (isForAPerson) void open(address);
});

import { networkInterfaces } from 'node:os';

const phoneUrls = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => `exp://${address}:8081`);

console.log(`
  Evenkeel is starting.

  Browser preview   http://localhost:8082   (one tab per partner)
  Phone             ${phoneUrls.join(' or ') || 'needs a network'}   (Expo Go, on the same network)
  API               http://localhost:8000/api/v1

  Demo logins       alex@example.com and sam@example.com, password evenkeel-demo
`);

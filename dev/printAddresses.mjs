console.log(`
  Evenkeel is starting.

  Browser preview   http://localhost:8082   (one tab per partner)
  Phone             exp://<this computer's address>:8081   (Expo Go or a development build)
  API               http://localhost:8000/api/v1

  Demo logins       alex@example.com and sam@example.com, password evenkeel-demo
`);

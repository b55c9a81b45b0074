import { createMockServer } from "./createMockServer";
import { MOCK_SERVER_PORT } from "./endpoints";
import { serveMockServer } from "./serveMockServer";

// Listens on every interface, like Metro, so that a phone on the same network reaches it.
void serveMockServer(createMockServer(Date.now), { hostname: "0.0.0.0", port: MOCK_SERVER_PORT }).then(() =>
  console.log(`Simulated weather providers are listening on port ${MOCK_SERVER_PORT}`),
);

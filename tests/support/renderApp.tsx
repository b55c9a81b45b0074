import { CommonActions, useNavigation } from "@react-navigation/native";
import { render, screen, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";
import { App } from "../../App";
import { restartServices, type TestEnvironment } from "./environment";
import { resolveRoute, type Route } from "./routes";

function RouteOpener({ route }: { route: Route }): null {
  const navigation = useNavigation();
  useEffect(() => {
    const { name, params } = resolveRoute(route);
    navigation.dispatch(CommonActions.navigate(name, params));
  }, [navigation, route]);
  return null;
}

/** Mounts the whole app, waits for its first frame and opens `route`. */
export async function renderApp({ services }: TestEnvironment, route?: Route): Promise<void> {
  render(<App services={services} overlay={route && <RouteOpener route={route} />} />);
  await waitFor(() => screen.getAllByRole("button"));
}

/** Unmounts the app and mounts it again with only its stored data. */
export async function restartApp(environment: TestEnvironment, route?: Route): Promise<void> {
  screen.unmount();
  restartServices(environment);
  await renderApp(environment, route);
}

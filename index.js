import { registerRootComponent } from "expo";
import App from "./App";
import { watchReleases } from "./src/libs/releases";

registerRootComponent(App);
watchReleases();

import "../src/global.css";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createPreviewDependencies } from "./preview/createPreviewDependencies";

const dependencies = createPreviewDependencies(new URLSearchParams(window.location.search));

registerRootComponent(() => <App dependencies={dependencies} />);

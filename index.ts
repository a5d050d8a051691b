import "./src/global.css";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/App";
import { createPhoneDependencies } from "@/platform/phoneDependencies";

// Unlike an import, a context may be empty, so the app also bundles without a data build.
const dataFiles = require.context("./data/generated", false, /(\.bin|\/manifest\.json)$/);
const dependencies = createPhoneDependencies(dataFiles);

registerRootComponent(() => createElement(App, { dependencies }));

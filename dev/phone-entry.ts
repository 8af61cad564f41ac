import { registerApp } from "../src/register-app";
import { phoneServices } from "../src/services/phone-services";
import { createFakeAds } from "./ads-fake";

registerApp({ ...phoneServices, ads: createFakeAds("fill") });

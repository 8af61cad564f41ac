import { registerApp } from "./src/register-app";
import { phoneServices } from "./src/services/phone-services";

registerApp(phoneServices);

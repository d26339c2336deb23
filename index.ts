import "@expo/metro-runtime";
import { createDeviceServices } from "@/src/lib/device/services";
import { registerApp } from "@/src/register-app";

registerApp(createDeviceServices());

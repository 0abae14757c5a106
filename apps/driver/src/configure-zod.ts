// The web build's content security policy forbids the code that zod would generate.
// It reads this setting as each schema is made, so this file is imported first.
import { Platform } from "react-native";
import { z } from "zod";

z.config({ jitless: Platform.OS === "web" });

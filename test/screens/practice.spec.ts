import { aLog, aSitting } from "../../apps/server/test/support/records";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

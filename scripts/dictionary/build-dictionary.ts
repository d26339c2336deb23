import { ensureDictionary } from "./ensure-dictionary";

void ensureDictionary().then((wasBuilt) => {
  console.log(wasBuilt ? "Built the dictionary." : "The dictionary is up to date.");
});

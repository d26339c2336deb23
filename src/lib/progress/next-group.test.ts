import { findNextGroup } from "./next-group";

const lookUpScores = (scores) => (group) => scores[group.id];

test("starts at the first group of the target level", () => {
  expect(findNextGroup({ targetLevel: 600 }, lookUpScores({})).id).toBe("600-1");
});

test("stays on the last studied group until it is passed", () => {
  const position = { targetLevel: 600, lastStudiedGroupId: "500-4" };
  expect(findNextGroup(position, lookUpScores({ "500-4": 79 })).id).toBe("500-4");
});

test("continues into the next level after the last group is passed", () => {
  const position = { targetLevel: 500, lastStudiedGroupId: "500-18" };
  expect(findNextGroup(position, lookUpScores({ "500-18": 80 })).id).toBe("600-1");
});

test("returns the starting group when every group is passed", () => {
  expect(findNextGroup({ targetLevel: 700 }, () => 100).id).toBe("700-1");
});

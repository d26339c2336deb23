import { cacheSuccess } from "./cache-success";

test("loads once for concurrent and later calls", async () => {
  const load = jest.fn().mockResolvedValue("database");
  const getValue = cacheSuccess(load);

  await Promise.all([getValue(), getValue()]);

  expect(await getValue()).toBe("database");
  expect(load).toHaveBeenCalledTimes(1);
});

test("loads again after a rejection", async () => {
  const load = jest.fn().mockRejectedValueOnce(new Error("ENOSPC")).mockResolvedValue("database");
  const getValue = cacheSuccess(load);

  await expect(getValue()).rejects.toThrow("ENOSPC");

  expect(await getValue()).toBe("database");
});

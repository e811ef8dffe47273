// React's development build captures a stack for every element that it
// creates. Jest raises the frame limit to 100; this is Node's default.
Error.stackTraceLimit = 10;

// The preset's `jest.fn` records every call, and React calls it for each fiber.
performance.now = Date.now;

// A step is a function that takes the result of createAppDriver.

export const enterText = (label, text) => app => app.enterText(label, text);
export const pressButton = name => app => app.pressButton(name);
export const pressCheckbox = name => app => app.pressCheckbox(name);
export const pressRadio = name => app => app.pressRadio(name);
export const pressTab = name => app => app.pressTab(name);

/** Returns one step that runs `steps` in order. */
export function combineSteps(steps) {
  return async app => {
    for (const step of steps) {
      await step(app);
    }
  };
}

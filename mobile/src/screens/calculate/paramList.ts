export type CalculateParamList = {
  /** `editedArrival` is the arrival instant that Results showed when "Edit stops" was tapped. */
  Calculator: { editedArrival?: number } | undefined;
  Results: { editedArrival?: number } | undefined;
  Chart: undefined;
  Distance: undefined;
};

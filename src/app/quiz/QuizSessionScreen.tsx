export function QuizSessionScreen(): null {
  return null;
}

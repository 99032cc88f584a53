import { CodeForm } from '@/components/duels/CodeForm';

interface EnterCodeScreenProps {
  route: { params?: { code?: string } };
}

export function EnterCodeScreen({ route }: EnterCodeScreenProps) {
  // A link that gives its code twice arrives as a list.
  const code = [route.params?.code].flat().join('\n');
  return <CodeForm key={code} linkedCode={code} />;
}

import { useNavigation } from '@react-navigation/native';
import { usePost, useUpdatePost } from '../../api/posts';
import PostFields from '../../components/circle/PostFields';
import FormScreen from '../../components/ui/FormScreen';
import QueryScreen from '../../components/ui/QueryScreen';
import { useApiForm } from '../../hooks/useApiForm';

function EditPostForm({ post: { id: postId, title, note, opensAt } }) {
  const navigation = useNavigation();
  const updatePost = useUpdatePost(postId);
  const form = useApiForm({
    defaultValues: { title, note, opensAt },
    async onSubmit(fields) {
      await updatePost.mutateAsync(fields);
      navigation.popTo('Post', { postId });
    },
  });
  return (
    <FormScreen form={form} title="Edit first listen" submitLabel="Save">
      <PostFields control={form.control} />
    </FormScreen>
  );
}

export default function EditPostScreen({ route }) {
  return (
    <QueryScreen query={usePost(route.params.postId)} title="Edit first listen">
      {(post) => <EditPostForm key={post.id} post={post} />}
    </QueryScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useAddPostComment, useDeletePost, usePost } from '../../api/posts';
import PostCommentList from '../../components/circle/PostCommentList';
import Composer from '../../components/ui/Composer';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import MenuSheet from '../../components/ui/MenuSheet';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import Skeleton from '../../components/ui/Skeleton';
import { useAccount } from '../../contexts/AccountContext';
import { useSheet } from '../../hooks/useSheet';

function LoadedPost({ post }) {
  const navigation = useNavigation();
  const isAuthor = useAccount().userId === post.author.id;
  const addComment = useAddPostComment(post.id);
  const deletePost = useDeletePost(post.id);
  const menu = useSheet();
  const deleteSheet = useSheet();
  return (
    <Screen
      header={
        <Header title="First listen">
          {isAuthor ? (
            <IconButton icon={Ellipsis} label="Post options" onPress={menu.open} />
          ) : null}
        </Header>
      }
      footer={
        <Composer accessibilityLabel="Comment" placeholder="Add a comment" onSend={addComment} />
      }
    >
      <PostCommentList post={post} />
      <MenuSheet
        {...menu.props}
        title={post.title}
        items={[
          {
            icon: Pencil,
            label: 'Edit',
            onPress: () => navigation.navigate('EditPost', { postId: post.id }),
          },
          {
            icon: Trash,
            label: 'Delete',
            isDestructive: true,
            requiresConnection: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title="Delete this first listen?"
        message="Its comments go with it. The file stays in your Drive."
        confirmLabel="Delete first listen"
        onConfirm={() => deletePost.mutateAsync().then(() => navigation.goBack())}
      />
    </Screen>
  );
}

export default function PostScreen({ route }) {
  return (
    <QueryScreen
      query={usePost(route.params.postId)}
      title="First listen"
      skeleton={<Skeleton cardHeights={[150, 70]} rowCount={2} />}
    >
      {(post) => <LoadedPost key={post.id} post={post} />}
    </QueryScreen>
  );
}

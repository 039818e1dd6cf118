-- The app's publishable key may not delete users, so this runs with its owner's rights, and takes no argument.
-- It returns the caller's id, by which the app tells success from a stranger's reply. A repeat succeeds too,
-- so that a user whose first reply was lost can finish.
create or replace function public.delete_own_account()
returns uuid
language sql
security definer
set search_path = ''
as $$
  delete from auth.users where id = auth.uid();
  select auth.uid();
$$;

-- PostgreSQL grants each new function to public, and Supabase grants it to anon by name as well.
revoke all on function public.delete_own_account() from public, anon;
grant execute on function public.delete_own_account() to authenticated;

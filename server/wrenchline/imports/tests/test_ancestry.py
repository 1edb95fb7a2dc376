from wrenchline.imports.tests.helpers import get_counts, get_stored_values

CYCLE = "This parent would put the object inside itself."
TOO_DEEP = "This parent would nest objects more than 32 levels deep."


def build_chain(depth):
    """Return a file in which L1 is the root and each further level is a child of the last."""
    children = "".join(f"L{level},Level,L{level - 1}\n" for level in range(2, depth + 1))
    return f"code,name,parent\nL1,Level,\n{children}"


def test_object_cannot_be_its_own_parent(object_client):
    assert object_client.list_errors("code,name,parent\nM1,Lathe,M1") == [(2, CYCLE)]


def test_cycle_in_the_file_rejects_its_rows_and_their_children(object_client):
    assert object_client.list_errors("code,name,parent\nC,Chuck,A\nA,Lathe,B\nB,Mill,A") == [
        (2, "The parent in row 3 cannot be imported."),
        (3, CYCLE),
        (4, CYCLE),
    ]


def test_object_cannot_move_below_its_stored_descendant(object_client):
    object_client.commit_file(build_chain(3))

    assert object_client.list_errors("code,parent\nL1,L3\nL2,L1") == [(2, CYCLE)]


def test_parent_and_child_can_swap_in_one_import(object_client):
    object_client.commit_file(build_chain(3))

    object_client.commit_file("code,parent\nL2,L3\nL3,L1")

    assert get_stored_values("parent__code") == {"L1": None, "L2": "L3", "L3": "L1"}


def test_skipped_move_cannot_leave_a_cycle(object_client):
    object_client.commit_file(build_chain(3))

    object_client.commit_file("code,parent,type\nL2,L3,\nL3,L1,vehicle", skipInvalidRows=True)

    assert get_stored_values("parent__code") == {"L1": None, "L2": "L1", "L3": "L2"}


def test_descendants_of_an_invalid_new_row_are_invalid(object_client):
    assert object_client.list_errors("code,name,parent\nS1,,\nB1,Hall,S1\nM1,Lathe,B1") == [
        (2, "A new object needs a name."),
        (3, "The parent in row 2 cannot be imported."),
        (4, "The parent in row 3 cannot be imported."),
    ]


def test_stored_object_with_an_invalid_row_can_still_be_a_parent(object_client, machine):
    result = object_client.preview_file("code,name,type,parent\nM1,,vehicle,\nA1,Spindle,,M1")

    assert get_counts(result) == {"new": 1, "invalid": 1}


def test_33rd_level_is_rejected(object_client):
    assert object_client.list_errors(build_chain(33)) == [(34, TOO_DEEP)]


def test_move_that_pushes_stored_descendants_past_the_limit_is_rejected(object_client, machine):
    object_client.commit_file(build_chain(32))

    assert object_client.list_errors("code,parent\nL1,M1") == [(2, TOO_DEEP)]

"""What the demo plant holds. These modules are tables; `builders` turns them into records."""

from wrenchline.core.routers import RecordRouter
from wrenchline.orders.views import OrderViewSet

router = RecordRouter()
router.register("orders", OrderViewSet)

urlpatterns = router.urls
